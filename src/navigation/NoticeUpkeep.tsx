export function NoticeUpkeep() {
  return null;
}
