import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Figure } from '../components/Figure';
import { hoursAndKmOf, hoursOf, kmOf } from '../components/figures';
import { formatDay, formatRange } from '../components/format';
import { IconAction } from '../components/IconAction';
import { LoadFailure } from '../components/LoadFailure';
import { Fill, Row, Share } from '../components/Row';
import { Screen } from '../components/Screen';
import { ValueRow } from '../components/ValueRow';
import { space } from '../constants/theme';
import { useIsBackupDue } from '../hooks/useIsBackupDue';
import { useMoney } from '../hooks/useMoney';
import { useRunsWithin } from '../hooks/useRunsWithin';
import { useWeek } from '../hooks/useWeek';
import { strings } from '../i18n/strings';
import { announce } from '../utils/announce';

const { summary: text, figures } = strings;

function Tile({ least = 130, ...figure }) {
  return (
    <Share least={least}>
      <Card style={styles.tile}>
        <Figure variant="title" testID={figure.label} {...figure} />
      </Card>
    </Share>
  );
}

function Totals({ summary: { total, byClient, byDay } }) {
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
          <ValueRow key={client.id} label={client.name ?? strings.noClient} {...row(client)} />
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

  function show(next) {
    setOffset(next);
    announce(text.weekName(next));
  }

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
              onPress={() => navigation.navigate('Export', { range: week })}
            />
          </Share>
        </Row>
      }
    >
      <Card tint="blue" style={styles.period}>
        <Row>
          <IconAction
            icon="chevron-left"
            repeats
            label={text.previous}
            onPress={() => show(offset - 1)}
          />
          <Fill>
            <AppText variant="section" tone="blue" centred>
              {text.weekName(offset)}
            </AppText>
            <AppText centred aria-live="polite">
              {formatRange(week)}
            </AppText>
          </Fill>
          <IconAction
            icon="chevron-right"
            repeats
            label={text.next}
            onPress={() => show(offset + 1)}
          />
        </Row>
      </Card>
      <QuietNotes week={week} />
      {summary ? <Totals summary={summary} /> : <LoadFailure query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { padding: space.sm },
  tile: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.sm + space.xs },
  closer: { marginTop: -space.sm },
});
