import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { CheckList } from '../components/CheckList';
import { ChoiceField } from '../components/form/ChoiceField';
import { FormFooter } from '../components/form/FormFooter';
import { CURRENCY_FIELD, KM_RATE_FIELD } from '../components/form/settingFields';
import { TextField } from '../components/form/TextField';
import { useForm } from '../components/form/useForm';
import { Notice } from '../components/Notice';
import { ROUNDING_OPTIONS, WEEK_START_OPTIONS } from '../components/options';
import { Screen } from '../components/Screen';
import { firstSettings, readSettingsForm } from '../domain/forms';
import { MAY_DECLINE_FIRST, useLocationPrompts } from '../hooks/useLocationPrompts';
import { strings } from '../i18n/strings';
import { finishOnboarding } from '../store/settingsActions';
import { Restore } from './Restore';

const text = strings.onboarding;

function PermissionStep({ icon, words: { title, message, points }, prompt, onDone }) {
  const prompts = useLocationPrompts();
  const ask = () => prompts.ask(prompt).then(onDone);

  return (
    <Screen
      title={strings.appName}
      footer={
        <>
          <ActionButton
            mode="filled"
            label={strings.common.continue}
            disabled={prompts.isAsking}
            onPress={ask}
          />
          {MAY_DECLINE_FIRST && (
            <ActionButton mode="text" label={text.skip} onPress={() => onDone()} />
          )}
        </>
      }
    >
      <Banner {...{ icon, title, message }} />
      <CheckList items={points} />
      {prompt === 'foreground' && (
        <Restore>{(button) => <ActionButton mode="text" {...button} />}</Restore>
      )}
    </Screen>
  );
}

function SetupStep() {
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: firstSettings(getLocales()[0]),
    read: readSettingsForm,
    save: (settings) => dispatch(finishOnboarding(settings)),
  });
  const hasShifts = useSelector(({ log }) => log.settings.hasShifts === 1);
  const { title, message, finish } = text.setup;
  return (
    <Screen title={strings.appName} footer={<FormFooter form={form} label={finish} />}>
      <Banner icon="file-table-outline" {...{ title, message }} />
      {hasShifts && <Notice text={text.settingsLost} />}
      <Card>
        <TextField {...KM_RATE_FIELD} {...form.field('defaultKmRate')} />
        <ChoiceField
          label={strings.settings.weekStart}
          options={WEEK_START_OPTIONS}
          {...form.field('weekStartDay')}
        />
        <TextField {...CURRENCY_FIELD} {...form.field('currency')} />
        {hasShifts && (
          <ChoiceField
            label={strings.settings.rounding}
            hint={strings.settings.roundingHint}
            options={ROUNDING_OPTIONS}
            {...form.field('roundingMinutes')}
          />
        )}
      </Card>
      <Restore>{(button) => <ActionButton mode="text" {...button} />}</Restore>
    </Screen>
  );
}

export function OnboardingScreen() {
  const [step, setStep] = useState('foreground');
  if (step === 'setup') return <SetupStep />;

  // A prompt that is answered after its step was skipped must not bring the step back.
  const advance = (access) =>
    setStep((current) => {
      if (current !== step) return current;
      return step === 'foreground' && access === 'foreground' ? 'always' : 'setup';
    });

  const icon = step === 'foreground' ? 'map-marker-distance' : 'cellphone-marker';
  return (
    <PermissionStep key={step} icon={icon} prompt={step} words={text[step]} onDone={advance} />
  );
}
