import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import type { ErrorCode } from '@/core/errors';
import { common, errorMessages, useMessages } from '@/i18n';
import { AppFrame, EmptyState, GUTTER, Text } from '@/ui';
import { messages } from './messages';

interface FailureProps {
  title: string;
  code: ErrorCode;
  onRetry(): void;
}

/** Stands in for the whole app. */
export function Failure({ title, code, onRetry }: FailureProps) {
  const t = useMessages(common);
  const errors = useMessages(errorMessages);
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <Text variant="label" color="quiet" level={1}>
        {t.appName}
      </Text>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={errors[code]}
        action={{ label: t.tryAgain, onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** The engine lives outside React, so a recording goes on behind this. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useMessages(messages);
  return (
    <AppFrame>
      <Failure title={t.crashed} code="unexpected" onRetry={() => void retry()} />
    </AppFrame>
  );
}

const styles = StyleSheet.create({ page: { padding: GUTTER } });
