import { create } from 'zustand';

export interface Toast {
  text: string;
  detail?: string;
  kind: 'done' | 'failed' | 'notice';
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (text: string, options?: Partial<Omit<Toast, 'text'>>): void =>
  useToast.setState({ toast: { text, kind: 'done', ...options } });

export const hideToast = (): void => useToast.setState({ toast: null });
