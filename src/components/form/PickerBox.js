import { strings } from '../../i18n/strings';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill } from '../Row';
import { Touchable } from '../Touchable';
import { useFieldLook } from './useFieldLook';

/** A field that opens a picker. */
export function PickerBox({ label, text, icon = 'chevron-down', error, onPress }) {
  const { box, labelProps } = useFieldLook({ error });
  const { fontFamily, fontSize, color, ...frame } = box;
  return (
    <Touchable
      label={strings.common.labelled(label, text)}
      isRow
      style={[frame, { gap: 0 }]}
      onPress={onPress}
    >
      <AppText {...labelProps}>{label}</AppText>
      <Fill>
        <AppText variant="value">{text}</AppText>
      </Fill>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}
