import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { SubsetDialog } from '../components/dialogs/ChoiceDialog';
import { hoursOf, kmOf } from '../components/figures';
import { FieldNote } from '../components/form/FieldNote';
import { MomentBox } from '../components/form/MomentBox';
import { PickerBox } from '../components/form/PickerBox';
import { formatDay } from '../components/format';
import { LoadFailure } from '../components/LoadFailure';
import { Notice } from '../components/Notice';
import { clientOptions } from '../components/options';
import { Row, Share } from '../components/Row';
import { Screen } from '../components/Screen';
import { ValueRow } from '../components/ValueRow';
import { lastDayOf, rangeOfDays, weekOf } from '../domain/calendar';
import { dayRangeError } from '../domain/forms';
import { needsPro } from '../domain/freeLimits';
import { useExportPreview, useHasUnsavedShift } from '../hooks/useExportPreview';
import { useMoney } from '../hooks/useMoney';
import { useToday } from '../hooks/useNow';
import { useProGate } from '../hooks/useProGate';
import { useRunsWithin } from '../hooks/useRunsWithin';
import { strings } from '../i18n/strings';
import { exportTimesheet } from '../store/exportActions';
import { selectClients, selectSettings } from '../store/logSlice';

const { export: text, figures } = strings;

const DayBox = (box) => (
  <Share least={140}>
    <MomentBox mode="date" {...box} />
  </Share>
);

function ClientsField({ names, ...choice }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox label={text.clients} text={names} onPress={() => setOpen(true)} />
      {open && (
        <SubsetDialog
          title={text.clients}
          allLabel={strings.allClients}
          {...choice}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function Preview({ total, names }) {
  const money = useMoney();
  if (total.shifts === 0) return <Notice tone="blue" text={text.empty} />;
  return (
    <Card title={text.preview} testID="preview">
      <AppText variant="strong">{names}</AppText>
      <ValueRow label={text.rows} value={total.shifts} />
      <ValueRow tone="blue" label={figures.hours} value={hoursOf(total)} />
      <ValueRow tone="amber" label={figures.km} value={kmOf(total)} />
      <ValueRow label={figures.hourEarnings} value={money.amount(total.hourCents)} />
      <ValueRow label={figures.kmEarnings} value={money.amount(total.kmCents)} />
      <ValueRow tone="green" label={figures.earnings} value={money.amount(total.cents)} />
    </Card>
  );
}

export function ExportScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const allowed = useProGate();
  const [firstDay, setFirstDay] = useState(route.params.range.from);
  const [lastDay, setLastDay] = useState(lastDayOf(route.params.range));
  const [clientIds, setClientIds] = useState(route.params.clientIds);
  const [phase, setPhase] = useState('ready');

  const options = clientOptions(useSelector(selectClients));
  const chosen = options.filter(({ value }) => clientIds.includes(value));
  const names = chosen.map(({ label }) => label).join(', ') || strings.allClients;
  const range = rangeOfDays(firstDay, lastDay);
  const error = dayRangeError(firstDay, lastDay);
  const preview = useExportPreview(range, clientIds);
  const total = !error && !preview.failed && preview.data;
  const today = useToday();
  const { isPro, weekStartDay } = useSelector(selectSettings);
  const isRunning = useRunsWithin(range, clientIds);
  const hasUnsavedShift = useHasUnsavedShift(range, clientIds);
  const beyondFree = useSelector((state) => needsPro(state.log, 'export', range, today));

  async function exportCsv() {
    setPhase('busy');
    try {
      if (await allowed('export', range)) await dispatch(exportTimesheet(range, clientIds));
      setPhase('ready');
    } catch {
      setPhase('failed');
    }
  }

  return (
    <Screen
      title={text.title}
      onBack={navigation.goBack}
      footer={
        <>
          {phase === 'failed' && <Notice tone="red" text={text.failed} />}
          <ActionButton
            mode="filled"
            icon="export-variant"
            label={text.action}
            disabled={phase === 'busy' || !total?.shifts}
            onPress={exportCsv}
          />
        </>
      }
    >
      <Card title={text.rangeCard}>
        <FieldNote error={error}>
          <Row wraps>
            <DayBox label={text.firstDay} value={firstDay} onChange={setFirstDay} />
            <DayBox label={text.lastDay} value={lastDay} error={error} onChange={setLastDay} />
          </Row>
        </FieldNote>
        <ClientsField {...{ names, options }} value={clientIds} onChange={setClientIds} />
        <ValueRow label={text.format} value={text.csv} />
      </Card>
      {!isPro && (
        <Notice
          tone="blue"
          text={
            beyondFree
              ? text.needsPro
              : text.freeUntil(formatDay(lastDayOf(weekOf(today, weekStartDay))))
          }
        />
      )}
      {isRunning && <Notice text={strings.summary.runningLeftOut} />}
      {hasUnsavedShift && <Notice text={text.unsaved} />}
      <LoadFailure query={preview} />
      {total && <Preview {...{ total, names }} />}
    </Screen>
  );
}
