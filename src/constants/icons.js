const BUILT_IN = {
  'personal-care': 'hand-heart-outline',
  'meal-preparation': 'silverware-fork-knife',
  'community-access': 'walk',
  transport: 'car-outline',
  'medication-prompt': 'pill',
  'domestic-assistance': 'broom',
  'social-support': 'account-group-outline',
};

export const activityIcon = (activityTypeId) => BUILT_IN[activityTypeId] ?? 'star-outline';

export const MODE_ICONS = {
  vehicle: 'car-outline',
  foot: 'walk',
  unconfirmed: 'help-circle-outline',
};
