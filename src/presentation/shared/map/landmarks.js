import { colors } from '../../../constants/theme';

export const LANDMARKS = {
  entrance: { icon: 'walk', color: colors.inverse, tint: colors.primaryDeep },
  stage: { icon: 'musical-notes', color: colors.inverse, tint: colors.warning },
  toilets: { icon: 'male-female', color: colors.inverse, tint: colors.lagoon },
  power: { icon: 'flash', color: colors.text, tint: colors.sun },
};
