import { AppText, useLineScale } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceDialog } from '../../components/dialogs/ChoiceDialog';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { clientOptions } from '../../components/options';
import { Fill, Row } from '../../components/Row';
import { cappedText, typeScale } from '../../constants/theme';
import { useMoney } from '../../hooks/useMoney';
import { strings } from '../../i18n/strings';

const { home } = strings;

/** The rate's room is always kept, or the running card would push Stop below Start. */
const LINES = 2 * typeScale.body.lineHeight + typeScale.title.lineHeight;

export function ClientPicker({ clients, client, onPick, onAdd }) {
  const money = useMoney();
  const minHeight = LINES * useLineScale(cappedText.maxFontSizeMultiplier);

  if (clients.length === 0) {
    const action = { label: home.addClient, icon: 'plus', onPress: onAdd };
    return <Notice tone="blue" text={home.noClients} action={action} />;
  }

  const name = client?.name ?? strings.noClient;
  return (
    <ChoiceDialog
      title={home.chooseClient}
      options={clientOptions(clients)}
      value={client?.id ?? null}
      onChange={onPick}
    >
      {(open) => (
        <Card label={strings.common.labelled(home.client, name)} onPress={open}>
          <Row style={{ minHeight }}>
            <Fill>
              <AppText tone="muted">{home.client}</AppText>
              <AppText variant="title" tone="blue" numberOfLines={2} {...cappedText}>
                {name}
              </AppText>
              {client && (
                <AppText tone="muted">
                  {strings.figures.perHour(money.rate(client.hourlyRate))}
                </AppText>
              )}
            </Fill>
            <Icon name="chevron-down" tone="blue" />
          </Row>
        </Card>
      )}
    </ChoiceDialog>
  );
}
