import { common, useMessages } from '@/i18n';
import { Screen } from '@/ui';
import { BackupSection } from '../backup/backup-section';
import { DeliverySection } from '../presets/delivery-section';
import { AboutSection } from './about-section';
import { DictationsSection } from './dictations-section';
import { GeneralSection } from './general-section';
import { RecordingSection } from './recording-section';

export function SettingsScreen() {
  return (
    <Screen title={useMessages(common).settings}>
      <RecordingSection />
      <DeliverySection />
      <DictationsSection />
      <BackupSection />
      <GeneralSection />
      <AboutSection />
    </Screen>
  );
}
