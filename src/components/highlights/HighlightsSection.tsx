import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import HighlightEditor from '@/components/highlights/HighlightEditor';
import HighlightPolaroid from '@/components/highlights/HighlightPolaroid';
import QueryContent from '@/components/QueryContent';
import SectionHeader from '@/components/SectionHeader';
import Sheet from '@/components/Sheet';
import { useHighlights } from '@/hooks/highlights';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { spacing } from '@/style/theme';
import { showToast } from '@/utils/toast';
import type { Highlight } from '@contract/highlights';
import { LIMITS } from '@contract/limits';

interface HighlightsSectionProps {
  ownerId: string;
  isOwn: boolean;
}

function HighlightsSection({
  ownerId,
  isOwn,
}: HighlightsSectionProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const query = useHighlights(ownerId);
  const [isEditing, setIsEditing] = useState(false);
  const [selectedHighlight, setSelectedHighlight] = useState<Highlight>();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const highlightCount = query.data?.length ?? 0;
  const limit = LIMITS.highlightsPerUser;
  const isEditable = isOwn && highlightCount > 0;

  const onPressAdd = () => {
    if (highlightCount < limit) {
      setIsEditing(false);
      navigation.navigate('HighlightUpload');
    } else {
      showToast(t('highlights.limitReached', { limit }), 'info');
    }
  };
  const openEditor = (highlight: Highlight) => {
    setSelectedHighlight(highlight);
    setIsEditorOpen(true);
  };
  const closeEditor = () => setIsEditorOpen(false);

  const actions = (
    <>
      {isEditable && (
        <Button
          variant="link"
          isCompact
          icon={isEditing ? 'check' : 'pencil'}
          label={t(isEditing ? 'common.done' : 'common.edit')}
          aria-label={t(
            isEditing ? 'highlights.finishEditing' : 'highlights.startEditing',
          )}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
      <Button
        variant="link"
        isCompact
        icon="circle-plus"
        label={t('common.add')}
        aria-label={t('highlights.add')}
        onPress={onPressAdd}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      isCompact
      message={t(isOwn ? 'highlights.emptyOwn' : 'highlights.empty')}
      actionLabel={t('highlights.addFirst')}
      onPressAction={isOwn ? onPressAdd : undefined}
    />
  );

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('highlights.title')}
        caption={
          isEditable
            ? t('highlights.position', { number: highlightCount, total: limit })
            : undefined
        }
        trailing={isOwn && actions}
      />
      <QueryContent query={query} isCompact>
        {highlights =>
          highlights.length === 0 ? (
            emptyState
          ) : (
            <View style={styles.grid}>
              {highlights.map((highlight, index) => (
                <View
                  key={highlight.id}
                  style={[styles.cell, isTextLarge && styles.wideCell]}>
                  <HighlightPolaroid
                    highlight={highlight}
                    index={index}
                    onPressEdit={
                      isEditing ? () => openEditor(highlight) : undefined
                    }
                  />
                </View>
              ))}
            </View>
          )
        }
      </QueryContent>
      <Sheet
        title={t('highlights.editor.title')}
        isOpen={isEditorOpen}
        onClose={closeEditor}>
        {selectedHighlight && (
          <HighlightEditor
            key={selectedHighlight.id}
            highlight={selectedHighlight}
            onDone={closeEditor}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '33.3%', paddingHorizontal: spacing.xs },
  wideCell: { width: '50%' },
});

export default HighlightsSection;
