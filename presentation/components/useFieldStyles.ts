import { HEIGHT, RADIUS } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

export const useFieldStyles = themedStyles((colours) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEIGHT.button,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accentMark, boxShadow: `0 0 0 1px ${colours.accentMark}` },
  invalid: { borderColor: colours.danger },
}));
