export function getPromotionPhase({ startsAt, endsAt }, now) {
  if (now < startsAt) return 'future';
  return now < endsAt ? 'current' : 'ended';
}
