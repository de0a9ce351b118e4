import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { AdminItem, AdminSegment, SegmentKind } from '@/api/generated/schema';
import { AppSwitch } from '@/components/AppSwitch';
import { FormInput } from '@/components/FormInput';
import { ListGroup } from '@/components/ListGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsRow } from '@/components/SettingsRow';
import { TextButton } from '@/components/TextButton';

import {
  useAddSegmentMutation,
  useDeleteSegmentMutation,
  useUpdateSegmentMutation,
} from '../api/itemsApi';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { EditSheet, MAX_TITLE_LENGTH } from './EditSheet';
import { NarrationRow } from './NarrationRow';
import { getSegmentFields, parseTimestamp, validateSegmentFields } from './segmentForm';
import { filterSegments, SEGMENT_KINDS } from './segmentKinds';
import { useTextFields } from './useTextFields';

const MAX_BODY_LENGTH = 50_000;

/** Without `segment`, a new one of `kind`. */
export interface SegmentTarget {
  kind: SegmentKind;
  segment?: AdminSegment;
}

interface SegmentSheetProps extends SegmentTarget {
  item: AdminItem;
  onClose: () => void;
}

export function SegmentSheet({ item, kind, segment, onClose }: SegmentSheetProps) {
  const [addSegment] = useAddSegmentMutation();
  const [updateSegment] = useUpdateSegmentMutation();
  const [deleteSegment] = useDeleteSegmentMutation();
  const form = useTextFields(getSegmentFields(segment));
  const initialPremium = segment?.premium ?? false;
  const [premium, setPremium] = useState(initialPremium);
  const [chapterOrder, setChapterOrder] = useState(0);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const rules = SEGMENT_KINDS[kind];
  const itemId = item.id;
  const chapters = filterSegments(item, 'chapter');
  const chapter = chapters.find(({ id }) => id === segment?.id);

  function saveSegment() {
    const { startTime, ...textChanges } = form.changes;
    const changes = { ...textChanges, startSec: parseTimestamp(startTime), premium };
    return segment
      ? updateSegment({ itemId, segmentId: segment.id, changes }).unwrap()
      : addSegment({ itemId, segment: { ...changes, kind, chapterOrder } }).unwrap();
  }

  return (
    <>
      <EditSheet
        title={`${segment ? 'Edit' : 'New'} ${rules.name}`}
        hasChanges={form.hasChanges || premium !== initialPremium}
        validate={() => form.applyValidation(validateSegmentFields(kind, form.values))}
        onSave={saveSegment}
        onClose={onClose}
        footer={
          segment && (
            <TextButton
              icon={Trash}
              color="dangerForeground"
              size="large"
              label={`Delete ${rules.name}`}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )
        }
      >
        {kind === 'chapter_highlight' && !segment && (
          <SegmentedControl
            options={chapters.map(({ order }) => ({ value: order, label: `Ch. ${order + 1}` }))}
            value={chapterOrder}
            onChange={setChapterOrder}
          />
        )}
        {rules.title && (
          <FormInput
            label={rules.title === 'required' ? 'Title' : 'Title (optional)'}
            maxLength={MAX_TITLE_LENGTH}
            {...form.getInputProps('title')}
          />
        )}
        {kind === 'transcript_line' && (
          <FormInput
            label="Speaker (optional)"
            maxLength={MAX_TITLE_LENGTH}
            {...form.getInputProps('speaker')}
          />
        )}
        {rules.startTime && (
          <FormInput
            label="Starts at"
            placeholder="0:00"
            keyboardType="numbers-and-punctuation"
            {...form.getInputProps('startTime')}
          />
        )}
        <FormInput
          multiline
          label={kind === 'section' ? 'Text (Markdown)' : 'Text'}
          numberOfLines={kind === 'chapter' || kind === 'section' ? 8 : 4}
          maxLength={MAX_BODY_LENGTH}
          {...form.getInputProps('body')}
        />
        <ListGroup>
          <SettingsRow
            icon={Lock}
            label="Premium only"
            description={
              segment?.locked && !segment.premium ? 'Already past the free limit' : undefined
            }
            trailing={<AppSwitch label="Premium only" value={premium} onValueChange={setPremium} />}
          />
          {chapter && <NarrationRow itemId={itemId} chapter={chapter} />}
        </ListGroup>
      </EditSheet>
      {segment && isConfirmingDelete && (
        <ConfirmRequestSheet
          icon={Trash}
          title={`Delete this ${rules.name}?`}
          message="This can’t be undone. Learners keep the highlights they made in it."
          confirmLabel="Delete"
          onConfirm={() => deleteSegment({ itemId, segmentId: segment.id }).unwrap().then(onClose)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
