import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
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
      style={[frame, styles.box]}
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

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
