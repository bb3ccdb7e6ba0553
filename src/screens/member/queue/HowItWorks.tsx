import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { ItemPanel } from '@/components/Panel';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

const STEPS = [
  { step: 'order', icon: 'people-outline' },
  { step: 'offer', icon: 'notifications-outline' },
] as const;

export function HowItWorks() {
  const { t, format } = useWords();
  const duration = format.duration(useBuilding().rules.queueOfferMin);
  return (
    <ItemPanel>
      {STEPS.map(({ step, icon }) => (
        <Item
          key={step}
          lead={<Emblem icon={icon} />}
          title={t(`queue.how.${step}`)}
          detail={t(`queue.how.${step}Detail`, { duration })}
        />
      ))}
    </ItemPanel>
  );
}
