import { useNavigation } from '@react-navigation/native';

import { useInvitations } from '@/hooks/useInvitation';

/** Opens Join with an invitation's code. Rendered after the navigator, so that the route exists. */
export function InviteLinks() {
  const navigation = useNavigation();
  useInvitations((code) => navigation.navigate('Join', { code }));
  return null;
}
