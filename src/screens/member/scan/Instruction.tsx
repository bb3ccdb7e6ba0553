import { Column } from '@/components/Layout';
import { Txt } from '@/components/Txt';

export function Instruction({ text, hint }: { text: string; hint: string }) {
  return (
    <Column gap={1}>
      <Txt kind="heading" centred>
        {text}
      </Txt>
      <Txt kind="small" centred>
        {hint}
      </Txt>
    </Column>
  );
}
