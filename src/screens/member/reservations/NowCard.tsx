export function NowCard() {
  return null;
}
