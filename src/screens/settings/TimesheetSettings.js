import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { ChoiceDialog } from '../../components/dialogs/ChoiceDialog';
import { TextDialog } from '../../components/dialogs/FormDialog';
import { CURRENCY_FIELD, KM_RATE_FIELD } from '../../components/form/settingFields';
import { ROUNDING_OPTIONS, WEEK_START_OPTIONS } from '../../components/options';
import { SettingRow } from '../../components/SettingRow';
import { readSettingsForm } from '../../domain/forms';
import { useMoney } from '../../hooks/useMoney';
import { strings } from '../../i18n/strings';
import { selectActivityTypes, selectSettings } from '../../store/logSlice';
import { orNotify } from '../../store/noticeSlice';
import { saveSettings } from '../../store/settingsActions';

const text = strings.settings;

function TypedSetting({ name, icon, field, shown }) {
  const dispatch = useDispatch();
  const value = useSelector(selectSettings)[name];
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        label={field.label}
        value={shown(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TextDialog
          title={field.label}
          field={field}
          initialValues={{ [name]: value }}
          read={readSettingsForm}
          save={(changes) => dispatch(saveSettings(changes))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function ChosenSetting({ name, options, ...row }) {
  const dispatch = useDispatch();
  const value = useSelector(selectSettings)[name];
  const onChange = (choice) => dispatch(orNotify(saveSettings({ [name]: choice })));
  return (
    <ChoiceDialog title={row.label} message={row.hint} {...{ options, value, onChange }}>
      {(open, chosen) => <SettingRow {...row} value={chosen.label} onPress={open} />}
    </ChoiceDialog>
  );
}

export function TimesheetSettings({ onEditActivities }) {
  const money = useMoney();
  const shown = useSelector(selectActivityTypes).filter(({ hidden }) => !hidden);
  return (
    <Card title={text.timesheetCard}>
      <TypedSetting
        name="defaultKmRate"
        icon="car-outline"
        field={KM_RATE_FIELD}
        shown={(rate) => strings.figures.perKm(money.rate(rate))}
      />
      <ChosenSetting
        name="weekStartDay"
        icon="calendar-week-begin-outline"
        label={text.weekStart}
        options={WEEK_START_OPTIONS}
      />
      <TypedSetting name="currency" icon="cash" field={CURRENCY_FIELD} shown={String} />
      <ChosenSetting
        name="roundingMinutes"
        icon="clock-plus-outline"
        label={text.rounding}
        hint={text.roundingHint}
        options={ROUNDING_OPTIONS}
      />
      <SettingRow
        icon="view-grid-outline"
        label={text.quickActivities}
        value={text.shown(shown.length)}
        onPress={onEditActivities}
      />
    </Card>
  );
}
