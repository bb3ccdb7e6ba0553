import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useProfile } from '@/hooks/useAccount';
import { BuildingContext, useBuildingResource } from '@/hooks/useBuilding';
import { useAskedForDeletion } from '@/hooks/useDeleteAccount';
import { useSessionUpkeep } from '@/hooks/useSessionUpkeep';
import { usePhoneZone } from '@/i18n/locale';
import { WordsProvider } from '@/i18n/Words';
import { DeletionProgress } from '@/screens/account/DeletionProgress';
import { BuildingGate } from '@/screens/common/BuildingGate';
import { Launch } from '@/screens/common/Launch';
import { ReserveSheetHost } from '@/screens/member/reserve/ReserveSheet';
import { useSession } from '@/stores/session';

import { useArrival } from './enter';
import { HomeTabs } from './HomeTabs';
import { InviteLinks } from './InviteLinks';
import { NoticeUpkeep } from './NoticeUpkeep';
import { ScreenFrame } from './ScreenFrame';
import { ACCOUNT_SCREENS, ADMIN_SCREENS, MEMBER_SCREENS, NAMELESS_SCREENS } from './screens';
import { STACK_LOOK, Stack, routesFor } from './Stack';

/** Rendered after the navigator, so that its effect runs once the new routes exist. */
function Arrival() {
  const navigation = useNavigation();
  const { destination } = useArrival();
  useEffect(() => {
    if (!destination) return;
    const routes =
      destination.name === 'Home' ? [destination] : [{ name: 'Home' as const }, destination];
    navigation.reset({ index: routes.length - 1, routes });
    useArrival.setState({ destination: null });
  }, [destination, navigation]);
  return null;
}

export function SignedInStack() {
  useSessionUpkeep();
  const profile = useProfile();
  const condoId = useSession((session) => session.condoId);
  const building = useBuildingResource(condoId);
  const phoneZone = usePhoneZone();
  const askedForDeletion = useAskedForDeletion();

  if (profile.data === undefined) return <Launch waitingFor={profile} />;
  if (profile.data === null && askedForDeletion) return <DeletionProgress />;
  if (!profile.data?.name) {
    return <Stack.Navigator {...STACK_LOOK}>{routesFor(NAMELESS_SCREENS)}</Stack.Navigator>;
  }

  return (
    <BuildingContext value={building}>
      <WordsProvider timeZone={building.data?.condo.timeZone ?? phoneZone}>
        <Stack.Navigator {...STACK_LOOK}>
          {condoId !== null && (
            <Stack.Group
              navigationKey={condoId}
              screenLayout={({ children }) => (
                <BuildingGate>
                  <ScreenFrame>{children}</ScreenFrame>
                </BuildingGate>
              )}
            >
              {routesFor({ Home: HomeTabs, ...MEMBER_SCREENS })}
              {building.data?.isAdmin !== false && routesFor(ADMIN_SCREENS)}
            </Stack.Group>
          )}
          <Stack.Group navigationKey={condoId ?? 'none'}>{routesFor(ACCOUNT_SCREENS)}</Stack.Group>
        </Stack.Navigator>
        <Arrival />
        <InviteLinks />
        <NoticeUpkeep />
        {building.data && <ReserveSheetHost key={condoId} />}
      </WordsProvider>
    </BuildingContext>
  );
}
