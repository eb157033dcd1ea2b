import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FormPage from '@/components/FormPage';
import HighlightTitleField from '@/components/highlights/HighlightTitleField';
import VideoWell from '@/components/highlights/VideoWell';
import Notice from '@/components/Notice';
import { useClosePage } from '@/hooks/useClosePage';
import { useDiscardGuard } from '@/hooks/useConfirm';
import { useHighlightForm } from '@/hooks/useHighlightForm';
import { spacing } from '@/style/theme';
import { showToast } from '@/utils/toast';

const SOURCES = [
  { source: 'library', icon: 'images' },
  { source: 'camera', icon: 'video' },
] as const;

function HighlightUpload(): ReactElement {
  const { t } = useTranslation();
  const closePage = useClosePage();
  const { form, upload, videoError, pickVideo } = useHighlightForm(() => {
    showToast(t('highlights.upload.saved'), 'success');
    allowLeaving();
    closePage();
  });
  const allowLeaving = useDiscardGuard(
    form.isDirty || upload.video !== undefined,
  );

  return (
    <FormPage
      title={t('highlights.add')}
      error={form.formError}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submit}>
      <View>
        <View style={styles.labels}>
          <AppText variant="label">{t('highlights.upload.video')}</AppText>
          <AppText variant="caption" color="muted">
            {t('highlights.upload.limits')}
          </AppText>
        </View>
        <VideoWell
          upload={upload}
          title={form.values.title}
          onPressChoose={() => pickVideo('library')}
        />
      </View>
      {videoError ? <Notice tone="error" text={videoError} /> : null}
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`highlights.source.${source}`)}
            isDisabled={form.isSubmitting}
            onPress={() => pickVideo(source)}
            style={styles.source}
          />
        ))}
      </View>
      <HighlightTitleField form={form} />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  source: { flexGrow: 1 },
});

export default HighlightUpload;
