import type { Membership } from '@domain/model/people';

import { Icon } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Touchable } from '@/components/Touchable';

import { usePersonLines } from './usePersonLines';

interface RequestTickProps {
  request: Membership;
  isTicked: boolean;
  onToggle(): void;
}

export function RequestTick({ request, isTicked, onToggle }: RequestTickProps) {
  const lines = usePersonLines(request);
  return (
    <Touchable
      role="checkbox"
      label={`${lines.title}, ${lines.detail}`}
      aria-checked={isTicked}
      onPress={onToggle}
    >
      <Item
        {...lines}
        trail={
          <Icon
            name={isTicked ? 'checkbox' : 'square-outline'}
            size={26}
            colour={isTicked ? 'action' : 'quiet'}
          />
        }
      />
    </Touchable>
  );
}
