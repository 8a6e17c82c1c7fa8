import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import type { BoardPhoto } from '@/hooks/useBoardPhoto';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { EmptyState } from '../core/EmptyState';
import { Notice } from '../core/Notice';
import { Spinner } from '../core/Spinner';
import { CallProblem } from '../paywall/CallProblem';

/** What stands in place of the rows until a photo has been read. */
export function PhotoStep({ photo }: { photo: BoardPhoto }): ReactElement {
  if (photo.reading) {
    return (
      <Card>
        <Spinner label="Reading the photo" />
        <AppText tint="quiet" align="center">
          Reading the photo. This takes a few seconds.
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <CallProblem error={photo.error}>
        {photo.retry && <ActionButton compact label="Try again" onPress={photo.retry} />}
      </CallProblem>
      {photo.cameraDenied && (
        <Notice
          icon="camera-off"
          title="The camera is not allowed"
          body="Choose a photo from your library instead, or allow the camera in the phone’s settings."
        >
          <ActionButton
            compact
            look="outline"
            label="Open settings"
            onPress={() => void openSettings()}
          />
        </Notice>
      )}
      <EmptyState
        icon="camera"
        title="Photograph the board or sheet"
        body="Fill the frame with the lanes, names and times. You check every row before it is saved."
      />
    </>
  );
}
