import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Figure } from '../components/Figure';
import { hoursAndKmOf, hoursOf, kmOf } from '../components/figures';
import { formatDay, formatRange } from '../components/format';
import { Icon } from '../components/Icon';
import { IconAction } from '../components/IconAction';
import { LoadFailure } from '../components/LoadFailure';
import { Fill, Row, Share } from '../components/Row';
import { Screen } from '../components/Screen';
import { Touchable } from '../components/Touchable';
import { ValueRow } from '../components/ValueRow';
import { space } from '../constants/theme';
import { useIsBackupDue } from '../hooks/useIsBackupDue';
import { useMoney } from '../hooks/useMoney';
import { useRunsWithin } from '../hooks/useRunsWithin';
import { useWeek } from '../hooks/useWeek';
import { strings } from '../i18n/strings';
import { announce } from '../utils/announce';

const { summary: text, figures } = strings;

const Tile = (figure) => (
  <Card style={styles.tile}>
    <Figure variant="title" testID={figure.label} {...figure} />
  </Card>
);

function ClientRow({ client, onPress }) {
  const { amount } = useMoney();
  const [label, value] = [client.name ?? strings.noClient, amount(client.cents)];
  const detail = `${hoursOf(client)} · ${amount(client.hourCents)}\n${kmOf(client)} · ${amount(client.kmCents)}`;
  return (
    <Touchable
      isRow
      label={`${strings.export.title} ${label}, ${detail}, ${value}`}
      onPress={onPress}
    >
      <Fill>
        <ValueRow tone="green" {...{ label, detail, value }} />
      </Fill>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function Totals({ summary: { total, byClient, byDay }, onExport }) {
  const { amount } = useMoney();
  const row = (part) => ({ detail: hoursAndKmOf(part), value: amount(part.cents), tone: 'green' });
  const dayOff = { value: strings.common.unknown, tone: 'muted' };
  return (
    <>
      <Row wraps>
        <Tile tone="blue" label={figures.hours} value={hoursOf(total)} />
        <Tile tone="amber" label={figures.km} value={kmOf(total)} />
      </Row>
      <Row wraps style={styles.closer}>
        <Tile tone="green" label={figures.hourEarnings} value={amount(total.hourCents)} />
        <Tile tone="green" label={figures.kmEarnings} value={amount(total.kmCents)} />
      </Row>
      <Card tint="green" style={[styles.tile, styles.closer]}>
        <Figure tone="green" label={figures.total} value={amount(total.cents)} testID="Total" />
      </Card>
      <Card title={text.byClient} testID="by-client">
        {byClient.length === 0 && <AppText tone="muted">{text.empty}</AppText>}
        {byClient.map((client) => (
          <ClientRow key={client.id} client={client} onPress={() => onExport([client.id])} />
        ))}
      </Card>
      <Card title={text.byDay} testID="by-day">
        {byDay.map((day) => (
          <ValueRow
            key={day.day}
            label={formatDay(day.day)}
            {...(day.shifts ? row(day) : dayOff)}
          />
        ))}
      </Card>
    </>
  );
}

function QuietNotes({ week }) {
  const notes = [useRunsWithin(week) && text.runningLeftOut, useIsBackupDue() && text.backupDue];
  return notes.filter(Boolean).map((note) => (
    <AppText key={note} tone="muted" centred>
      {note}
    </AppText>
  ));
}

export function SummaryScreen({ navigation }) {
  const [offset, setOffset] = useState(0);
  const { query, week, summary } = useWeek(offset);
  const onExport = (clientIds) => navigation.navigate('Export', { range: week, clientIds });

  function show(next) {
    setOffset(next);
    announce(text.weekName(next));
  }
  const arrow = (icon, label, step) => (
    <IconAction repeats {...{ icon, label }} onPress={() => show(offset + step)} />
  );

  return (
    <Screen
      title={strings.tabs.Summary}
      isTab
      footer={
        <Row wraps>
          {offset !== 0 && (
            <Share>
              <ActionButton label={text.thisWeek} onPress={() => show(0)} />
            </Share>
          )}
          <Share>
            <ActionButton
              mode="filled"
              icon="export-variant"
              label={strings.export.title}
              onPress={() => onExport([])}
            />
          </Share>
        </Row>
      }
    >
      <Card tint="blue" style={styles.period}>
        <Row>
          {arrow('chevron-left', text.previous, -1)}
          <Fill>
            <AppText variant="section" tone="blue" centred>
              {text.weekName(offset)}
            </AppText>
            <AppText centred aria-live="polite">
              {formatRange(week)}
            </AppText>
          </Fill>
          {arrow('chevron-right', text.next, 1)}
        </Row>
      </Card>
      <QuietNotes week={week} />
      {summary ? <Totals {...{ summary, onExport }} /> : <LoadFailure query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { padding: space.sm },
  // A tile is as wide as its figure needs, and takes a line of its own if that is over half.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm + space.xs,
  },
  closer: { marginTop: -space.sm },
});
