import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { TextDialog } from '../components/dialogs/FormDialog';
import { Icon } from '../components/Icon';
import { IconAction } from '../components/IconAction';
import { Fill, Row, Share } from '../components/Row';
import { Screen } from '../components/Screen';
import { activityIcon } from '../constants/icons';
import { space } from '../constants/theme';
import { readActivityTypeForm } from '../domain/forms';
import { useProGate } from '../hooks/useProGate';
import { strings } from '../i18n/strings';
import { selectActivityTypes } from '../store/logSlice';
import { orNotify } from '../store/noticeSlice';
import { addActivityType, moveActivityType, saveActivityType } from '../store/settingsActions';

const text = strings.quickActivities;

function TypeCard({ type: { id, label, hidden }, isFirst, isLast, onRename }) {
  const dispatch = useDispatch();
  const move = (step) => () => dispatch(orNotify(moveActivityType(id, step)));
  return (
    <Card style={styles.card} testID="activity-type">
      <Row wraps style={styles.line}>
        <Share least={130} style={styles.name}>
          <Icon name={activityIcon(id)} tone={hidden ? 'muted' : 'blue'} />
          <Fill>
            <AppText variant="strong">{label}</AppText>
            {hidden && <AppText tone="muted">{text.hidden}</AppText>}
          </Fill>
        </Share>
        <Row style={styles.tools}>
          <IconAction
            icon="arrow-up"
            label={text.moveUp(label)}
            disabled={isFirst}
            onPress={move(-1)}
          />
          <IconAction
            icon="arrow-down"
            label={text.moveDown(label)}
            disabled={isLast}
            onPress={move(1)}
          />
          <IconAction icon="pencil-outline" label={text.renameNamed(label)} onPress={onRename} />
          <IconAction
            icon={hidden ? 'eye-off-outline' : 'eye-outline'}
            label={hidden ? text.show(label) : text.hide(label)}
            onPress={() => dispatch(orNotify(saveActivityType(id, { hidden: !hidden })))}
          />
        </Row>
      </Row>
    </Card>
  );
}

export function QuickActivitiesScreen({ navigation }) {
  const dispatch = useDispatch();
  const allowed = useProGate();
  const types = useSelector(selectActivityTypes);
  const [naming, setNaming] = useState(null);

  async function name(type) {
    if (await allowed('activities')) setNaming(type);
  }

  const otherLabels = types.filter(({ id }) => id !== naming?.id).map(({ label }) => label);
  const saveName = ({ label }) =>
    dispatch(naming.id ? saveActivityType(naming.id, { label }) : addActivityType(label));

  return (
    <Screen
      title={strings.settings.quickActivities}
      onBack={navigation.goBack}
      footer={
        <ActionButton
          mode="filled"
          icon="plus"
          label={text.add}
          onPress={() => name({ label: '' })}
        />
      }
    >
      {types.map((type, index) => (
        <TypeCard
          key={type.id}
          type={type}
          isFirst={index === 0}
          isLast={index === types.length - 1}
          onRename={() => name(type)}
        />
      ))}
      {naming && (
        <TextDialog
          title={naming.id ? text.rename : text.add}
          field={{ label: text.name, hint: naming.id && text.renameHint }}
          initialValues={{ label: naming.label }}
          read={(values) => readActivityTypeForm(values, otherLabels)}
          save={saveName}
          onClose={() => setNaming(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingRight: 0 },
  line: { gap: 0, justifyContent: 'flex-end' },
  name: { flexDirection: 'row', alignItems: 'center' },
  tools: { gap: 0 },
});
