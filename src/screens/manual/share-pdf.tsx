import { toUint8Array } from 'js-base64';
import Share from 'lucide-react-native/icons/share';
import { EXPORTS_FOLDER } from '@/core/export/exporter';
import { writeWhole } from '@/core/file-access';
import { useLanguage, useMessages } from '@/i18n';
import { manualMessages } from '@/i18n/manual/messages';
import { Button } from '@/ui';
import { attempt } from '../shared/attempt';
import { useEngine } from '../shared/engine';

export function SharePdf() {
  const { files, shell } = useEngine().platform;
  const language = useLanguage();
  const t = useMessages(manualMessages);

  async function share() {
    const { pdfs } = await import('@/generated/manual-pdf');
    const path = `${EXPORTS_FOLDER}/manual-${language}.pdf`;
    await writeWhole(files, path, (writer) => writer.append(toUint8Array(pdfs[language])));
    await shell.share({ path, name: `${t.fileName}.pdf`, mimeType: 'application/pdf' });
  }

  return <Button tone="primary" icon={Share} label={t.sharePdf} onPress={() => attempt(share())} />;
}
