import { useRef } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton.jsx';
import BackButton from '../../components/BackButton.jsx';
import DiscardGuard from '../../components/DiscardGuard.jsx';
import Footnote from '../../components/Footnote.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import PhotoPreview from '../../components/Photo/PhotoPreview.jsx';
import PhotoProblemNotice from '../../components/Photo/PhotoProblemNotice.jsx';
import PinnedBar from '../../components/PinnedBar.jsx';
import RowCard from '../../components/RowCard.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import TextField from '../../components/TextField.jsx';
import TopBar from '../../components/TopBar.jsx';
import useFrameDetails from '../../hooks/photo/useFrameDetails.js';
import usePhotoDraft from '../../hooks/photo/usePhotoDraft.js';
import { styles } from '../../styles/photo/photoPreview.styles.js';

const CAPTION_MAX_LENGTH = 200;
const SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: 'Take photo' },
  { source: 'library', icon: 'image-outline', label: 'Library' },
];

const PhotoShareScreen = () => {
  const frameRef = useRef(null);
  const { draft, pickPhoto, sharePhoto, editDraft } = usePhotoDraft(frameRef);
  const { clubName, dateText, score } = useFrameDetails();
  const caption = draft.caption.trim();
  const frame = { clubName, dateText, caption, score: draft.isScoreShown ? score : null };

  return (
    <Page>
      <TopBar title="Share a photo" leading={<BackButton icon="close" label="Close" />} />
      <PageScroll endsAt="pinnedBar">
        <PhotoPreview
          photo={draft.photo}
          frame={draft.isFramed ? frame : null}
          frameRef={frameRef}
          onRemove={() => editDraft({ photo: null })}
        />
        <View style={styles.sources}>
          {SOURCES.map(({ source, ...buttonProps }) => (
            <ActionButton
              key={source}
              mode="secondary"
              isBusy={draft.activeStep === source}
              onPress={() => pickPhoto(source)}
              style={styles.source}
              {...buttonProps}
            />
          ))}
        </View>
        {draft.problem && <PhotoProblemNotice problem={draft.problem} />}
        {draft.photo && (
          <RowCard>
            <SwitchRow
              icon="image-frame"
              title="Add a frame"
              caption="The club, the date and your caption"
              value={draft.isFramed}
              onChange={(isFramed) => editDraft({ isFramed })}
            />
            {draft.isFramed && score && (
              <SwitchRow
                icon="golf"
                title="Show today's score"
                value={draft.isScoreShown}
                onChange={(isScoreShown) => editDraft({ isScoreShown })}
              />
            )}
          </RowCard>
        )}
        <TextField
          label="Caption (optional)"
          hint={
            draft.isCaptionCopied
              ? 'Caption copied. Paste it into your post.'
              : 'Sharing copies the caption to the clipboard, ready to paste into your post.'
          }
          multiline
          maxLength={CAPTION_MAX_LENGTH}
          value={draft.caption}
          onChangeText={(text) => editDraft({ caption: text })}
        />
        <Footnote icon="shield-check-outline">
          You choose the app on the next step. The photo carries no location, and nothing is
          uploaded to the club.
        </Footnote>
      </PageScroll>
      <PinnedBar isStacked>
        <ActionButton
          icon="export-variant"
          label="Share photo"
          disabled={!draft.photo}
          isBusy={draft.activeStep === 'share'}
          onPress={sharePhoto}
        />
      </PinnedBar>
      <DiscardGuard
        hasUnsavedInput={Boolean(draft.photo || caption) && !draft.isShared}
        title="Discard this post?"
        message="You haven't shared it yet."
      />
    </Page>
  );
};

export default PhotoShareScreen;
