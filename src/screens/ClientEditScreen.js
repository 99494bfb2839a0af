import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { Card } from '../components/Card';
import { DeleteButton } from '../components/DeleteButton';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { FormFooter } from '../components/form/FormFooter';
import { LeaveGuard } from '../components/form/LeaveGuard';
import { NUMERIC, TextField } from '../components/form/TextField';
import { useForm } from '../components/form/useForm';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SettingRow';
import { kmRateWarning } from '../domain/fields';
import { formOfClient, readClientForm } from '../domain/forms';
import { isAmong } from '../domain/names';
import { useMoney } from '../hooks/useMoney';
import { useProGate } from '../hooks/useProGate';
import { strings } from '../i18n/strings';
import { removeClient, saveClient } from '../store/clientActions';
import { selectClients, selectSettings } from '../store/logSlice';
import { noticeShown, orNotify } from '../store/noticeSlice';

const text = strings.client;

function DeleteDialog({ client, onDelete, onArchive, onClose }) {
  const { title, message, archivedMessage } = text.refuseDelete;
  let props = { ...text.confirmDelete, label: strings.common.delete, onConfirm: onDelete };
  if (client.hasShifts) {
    props = client.archived
      ? { title, message: archivedMessage, cancelLabel: strings.common.close }
      : { title, message, label: text.archive, tone: 'blue', onConfirm: onArchive };
  }
  return <ConfirmDialog {...props} onClose={onClose} />;
}

export function ClientEditScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const allowed = useProGate();
  const money = useMoney();
  const { defaultKmRate } = useSelector(selectSettings);
  const clients = useSelector(selectClients);
  const [client] = useState(() => clients.find(({ id }) => id === route.params?.clientId));

  const form = useForm({
    initialValues: formOfClient(client),
    read: readClientForm,
    save: async (fields) =>
      (await allowed('clients', { ...fields, id: client?.id })) &&
      dispatch(saveClient(client?.id, fields)),
  });

  const otherNames = clients.filter(({ id }) => id !== client?.id).map(({ name }) => name);

  async function remove() {
    if (await dispatch(orNotify(removeClient(client.id)))) form.setStatus('done');
  }

  async function archive() {
    if (!(await dispatch(orNotify(saveClient(client.id, { archived: true }))))) return;
    dispatch(noticeShown(text.archived));
    // The archiving is saved. Only what else was typed stays open, to be saved or discarded.
    const [saved, typed] = [form.initialValues, form.values].map((values) => ({
      ...values,
      archived: true,
    }));
    if (isEqual(saved, typed)) return form.setStatus('done');
    form.resetForm({ values: saved });
    form.setValues(typed);
  }

  return (
    <Screen
      title={client ? text.title : text.newTitle}
      onBack={navigation.goBack}
      footer={
        <FormFooter form={form}>
          <ActionButton label={strings.common.cancel} onPress={navigation.goBack} />
        </FormFooter>
      }
    >
      <Card title={text.detailsCard}>
        <TextField
          label={text.name}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.field('name')}
        />
        {!form.isSubmitting && !form.done && isAmong(form.values.name, otherNames) && (
          <Notice text={text.repeatedName} />
        )}
        <TextField
          label={strings.shift.hourlyRate}
          hint={client && text.ratesHint}
          {...NUMERIC}
          {...form.field('hourlyRate')}
        />
        <TextField
          label={text.kmRateOverride}
          warningOf={kmRateWarning}
          hint={text.kmRateHint(strings.figures.perKm(money.rate(defaultKmRate)))}
          {...NUMERIC}
          {...form.field('kmRateOverride')}
        />
        <TextField label={strings.common.notes} multiline {...form.field('notes')} />
        <SwitchRow
          icon="archive-outline"
          label={strings.clients.archived}
          hint={text.archivedHint}
          {...form.field('archived')}
        />
      </Card>
      {client && (
        <DeleteButton label={text.delete}>
          {(close) => (
            <DeleteDialog client={client} onDelete={remove} onArchive={archive} onClose={close} />
          )}
        </DeleteButton>
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}
