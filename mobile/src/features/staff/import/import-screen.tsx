import { IMPORT_LIMITS } from '@allone/domain/staff';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import ScanSearch from 'lucide-react-native/icons/scan-search';

import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { ProgressBar } from '@/ui/progress-bar';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { downloadTable } from '../download-table';
import { IssuedSlips } from '../slips/issued-slips';
import { ImportPreview } from './import-preview';
import { describeOutcome, useImport } from './use-import';

export function ImportScreen() {
  const run = useImport();
  const { preview, imported, fileName } = run;
  if (imported?.slips.length) {
    return <IssuedSlips slips={imported.slips} outcome={describeOutcome(imported)} />;
  }

  return (
    <Screen
      title={t('staff.import.title')}
      back="/users"
      footer={<NextStep {...run} />}
      scroll={!preview}
    >
      {preview ? <ImportPreview report={preview} fileName={fileName} /> : <Steps />}
    </Screen>
  );
}

function Steps() {
  const limits = {
    rows: IMPORT_LIMITS.rows.toLocaleString('en'),
    megabytes: IMPORT_LIMITS.megabytes,
  };
  const step = (name: 'choose' | 'check' | 'print') => ({
    title: t(`staff.import.steps.${name}`),
    subtitle: t(`staff.import.steps.${name}Help`, limits),
  });

  return (
    <>
      <Group inset={68} footer={t('staff.import.safe')}>
        <Row icon={FileSpreadsheet} tone="brand" {...step('choose')} />
        <Row icon={ScanSearch} tone="info" {...step('check')} />
        <Row icon={Printer} tone="warning" {...step('print')} />
      </Group>
      <Group>
        <Row
          icon={Download}
          tone="neutral"
          title={t('staff.import.template')}
          onPress={() => downloadTable('GET /users/template', 'staff-template', 'xlsx')}
        />
      </Group>
    </>
  );
}

function NextStep({ preview, progress, error, retry, choose, save }: ReturnType<typeof useImport>) {
  if (progress) {
    const label = t(`staff.import.progress.${progress.stage}`);
    return (
      <>
        <Text role="status" variant="detail" tone="secondary" textAlign="center">
          {label}
        </Text>
        <ProgressBar label={label} value={progress.value} />
      </>
    );
  }

  const count =
    preview && preview.counts.refused === 0 ? preview.counts.created + preview.counts.changed : 0;
  return (
    <>
      {error ? (
        <NoticeBar
          tone="danger"
          message={error}
          action={retry && { label: t('common.retry'), onPress: retry }}
        />
      ) : null}
      {count > 0 && <Button label={t('staff.import.import', { count })} onPress={save} />}
      <Button
        variant={count > 0 ? 'quiet' : 'brand'}
        label={t(preview ? 'staff.import.chooseAgain' : 'staff.import.choose')}
        onPress={choose}
      />
    </>
  );
}
