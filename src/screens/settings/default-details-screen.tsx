import { useMessages } from '@/i18n';
import { Screen, Text } from '@/ui';
import { useEngine, useSetting } from '../shared/engine';
import { DetailsForm } from '../shared/job-details/details-form';
import { messages } from './messages';

export function DefaultDetailsScreen() {
  const { settings } = useEngine();
  const t = useMessages(messages);
  return (
    <Screen title={t.defaultDetails}>
      <Text color="quiet">{t.defaultDetailsNote}</Text>
      <DetailsForm details={useSetting('defaultDetails')} save={(changes) => settings.setDefaultDetails(changes)} />
    </Screen>
  );
}
