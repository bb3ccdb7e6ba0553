export function InviteLinks(_: { canJoin: boolean }) {
  return null;
}
