import type { ReactElement } from 'react';
import { useEditsState } from '@/hooks/useEdits';
import { useNow } from '@/hooks/useNow';
import { UPLOAD_TONES, useUpload } from '@/hooks/useUploads';
import type { UploadOutcome } from '@/services/operations/uploadOutputs';
import { formatClock, formatElapsed } from '@/utils/time';
import { Badge } from '../Badge';
import { Notice } from '../Notice';

const OUTCOMES: Record<UploadOutcome['kind'], string> = {
  uploaded: 'Uploaded',
  failed: 'Upload failed',
  unknown: 'Upload outcome unknown',
  notSent: 'Upload not sent',
};

const Elapsed = ({ since }: { since: number }): ReactElement => (
  <Badge
    tone="accent"
    icon="cloud-upload"
    label={`Uploading ${formatElapsed(useNow(1000) - since)}`}
  />
);

export function UploadBadges({ controller }: { controller: string }): ReactElement {
  const upload = useUpload(controller);
  const isNeeded = useEditsState(({ needsUpload }) => needsUpload.has(controller));
  const isOutdated = isNeeded && upload?.phase === 'ended' && upload.outcome.kind === 'uploaded';
  return (
    <>
      {isNeeded && <Badge tone="warn" icon="cloud-upload" label="Needs upload" />}
      {upload?.phase === 'waiting' && <Badge tone="accent" icon="time" label="Waiting to upload" />}
      {upload?.phase === 'running' && <Elapsed since={upload.startedAt} />}
      {upload?.phase === 'ended' && !isOutdated && (
        <Badge tone={UPLOAD_TONES[upload.outcome.kind]} label={OUTCOMES[upload.outcome.kind]} />
      )}
    </>
  );
}

/** The last outcome in full, which stays after its toast has gone. */
export function UploadNotice({ controller }: { controller: string }): ReactElement | null {
  const upload = useUpload(controller);
  if (upload?.phase === 'running' && upload.isSlow) {
    return (
      <Notice
        tone="accent"
        isAlert
        lines={[
          'The upload is still running. A dialog may be open on the desktop. The app waits up to five minutes.',
        ]}
      />
    );
  }
  if (upload?.phase !== 'ended') return null;
  const { outcome, suggestion, endedAt } = upload;
  return (
    <Notice
      tone={UPLOAD_TONES[outcome.kind]}
      title={`Last upload, ${formatClock(endedAt)}`}
      lines={suggestion ? [outcome.text, suggestion] : [outcome.text]}
    />
  );
}
