export const STATUS_APPEARANCES = {
  unchecked: { icon: 'heart-multiple-outline', tone: 'primary' },
  confirmed: { icon: 'check', tone: 'success' },
  birth: { icon: 'baby-bottle-outline', tone: 'success' },
  repeated: { icon: 'repeat', tone: 'neutral' },
  not_pregnant: { icon: 'close', tone: 'neutral' },
  loss: { icon: 'heart-broken-outline', tone: 'danger' },
} as const;
