import { toUint8Array } from 'js-base64';
import Share from 'lucide-react-native/icons/share';
import { useLanguage, useMessages } from '@/i18n';
import { manualMessages } from '@/i18n/manual/messages';
import { Button } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';

export function SharePdf() {
  const { exporter } = useEngine();
  const language = useLanguage();
  const t = useMessages(manualMessages);

  async function share() {
    const { pdfs } = await import('@/generated/manual-pdf');
    await exporter.shareBytes(toUint8Array(pdfs[language]), `${t.fileName}.pdf`, 'application/pdf');
  }

  return <Button tone="primary" icon={Share} label={t.sharePdf} onPress={() => attempt(share())} />;
}
