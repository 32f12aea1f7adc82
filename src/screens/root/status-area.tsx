import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '@/i18n';
import { Banner } from '@/ui';
import { useFailureBanner } from '../queue/failure-banner';
import { useEngine } from '../shared/engine';
import { ActivityBar } from './activity-bar';
import { useContinueInNewPart } from './continue-in-new-part';
import { messages } from './messages';
import { NoticeBanner } from './notice-banner';

/** What must be seen on every screen: the running take or playback, its warnings, and the newest notice. */
export function StatusArea() {
  const { recorder, notices } = useEngine();
  const t = useMessages(messages);
  const continueAction = useContinueInNewPart();
  const microphoneDead = useStore(recorder.state, (state) => state.microphoneDead);
  const nearLimit = useStore(recorder.state, ({ nearLimit, take }) => nearLimit && take?.dictationId);
  const notice = useStore(notices.state, (state) => state.notices[state.notices.length - 1]);
  const failureBanner = useFailureBanner();

  return (
    <>
      <ActivityBar />
      {(microphoneDead || nearLimit || notice || failureBanner) && (
        <ScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined} style={styles.banners}>
          {microphoneDead && <Banner tone="error" title={t.microphoneDead} message={t.microphoneDeadDetail} />}
          {nearLimit && <Banner tone="warning" message={t.nearLimit} actions={[continueAction(nearLimit)]} />}
          {notice && <NoticeBanner notice={notice} />}
          {failureBanner}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banners: { flexGrow: 0, maxHeight: '35%' } });
