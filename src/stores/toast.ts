import { create } from 'zustand';

interface Toast {
  text: string;
  detail?: string;
  kind?: 'done' | 'failed' | 'notice';
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says how an action ended. On a phone an open sheet covers it, so sheets show failures inline. */
export const showToast = (text: string, options?: Omit<Toast, 'text'>): void =>
  useToast.setState({ toast: { text, ...options } });

export const hideToast = (): void => useToast.setState({ toast: null });
