import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import type { Audience } from '@/api/audience.api';
import type { Media } from '@/api/media.api';
import type { Post, PostChanges, PostStatus } from '@/api/posts.api';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { confirmAudience, getAudience } from '@/features/content/audience';
import { showTimeError } from '@/features/content/show-time-error';
import { useChangedFields } from '@/features/content/use-changed-fields';
import { useUploads } from '@/features/media/use-uploads';
import { useCurrentUser } from '@/stores/current-user';
import { useDeletePost, useSavePost } from './admin-queries';
import { confirmArchiving, confirmPostDeletion } from './confirmations';

export interface PostFormValues {
  title: string;
  body: string;
  /** Empty for a post without a link. */
  linkUrl: string;
  linkTitle: string;
  areCommentsEnabled: boolean;
  audience: Audience;
  shouldNotify: boolean;
  isMustRead: boolean;
  isUrgent: boolean;
  pinnedUntil: Date | null;
  scheduledAt: Date | null;
}

function getInitialValues(post: Post | undefined): PostFormValues {
  return {
    title: post?.title ?? '',
    body: post?.body ?? '',
    linkUrl: post?.linkUrl ?? '',
    linkTitle: post?.linkTitle ?? '',
    areCommentsEnabled: post?.areCommentsEnabled ?? true,
    audience: getAudience(post),
    shouldNotify: post?.schedule?.shouldNotify ?? true,
    isMustRead: Boolean(post?.mustRead),
    isUrgent: post?.mustRead?.isUrgent ?? false,
    pinnedUntil: post?.pinnedUntil ? new Date(post.pinnedUntil) : null,
    scheduledAt: post?.schedule ? new Date(post.schedule.publishAt) : null,
  };
}

function getPostType(linkUrl: string, [firstMedia, secondMedia]: Media[]): Post['type'] {
  if (linkUrl) {
    return 'link';
  }
  if (!firstMedia) {
    return 'text';
  }
  if (firstMedia.kind === 'video') {
    return 'video';
  }
  return secondMedia ? 'carousel' : 'photo';
}

function buildContentFields({ title, body, linkUrl, linkTitle }: PostFormValues, media: Media[]) {
  return {
    type: getPostType(linkUrl, media),
    title: title.trim() || null,
    body: body.trim(),
    linkUrl: linkUrl || null,
    linkTitle: linkTitle.trim() || null,
  };
}

function buildPostFields(values: PostFormValues, media: Media[]) {
  const { audience, areCommentsEnabled, isMustRead, isUrgent, pinnedUntil } = values;
  return {
    ...buildContentFields(values, media),
    ...audience,
    fileIds: media.map(({ fileId }) => fileId),
    areCommentsEnabled,
    isMustRead,
    isUrgent: isMustRead && isUrgent,
    pinnedUntil: pinnedUntil?.toISOString() ?? null,
  };
}

/** Returns whether `changes` alter what people may already have confirmed. */
function isConfirmedContentChanged(post: Post, changes: PostChanges): boolean {
  return (
    Boolean(post.mustRead && post.publishedAt && changes.isMustRead) &&
    (changes.title !== post.title ||
      changes.body !== post.body ||
      changes.linkUrl !== post.linkUrl ||
      changes.fileIds?.join() !== post.media.map((media) => media.fileId).join())
  );
}

function showTimeErrors(errors: FieldErrors<PostFormValues>): void {
  showTimeError(errors.pinnedUntil ?? errors.scheduledAt);
}

/** The state and the actions of the post editor. `post` is undefined for a new post. */
export function usePostForm(post: Post | undefined) {
  const navigation = useNavigation();
  const { id, name, photoFileId, photoUrl } = useCurrentUser();
  const form = useForm({ defaultValues: getInitialValues(post) });
  const { isDirty } = form.formState;
  const uploads = useUploads(post?.media);
  const leaveScreen = useDiscardGuard(isDirty || uploads.isDirty);
  const getChangedFields = useChangedFields(buildPostFields(getInitialValues(post), post?.media ?? []), [
    ['type', 'linkUrl', 'linkTitle', 'fileIds'],
    ['isMustRead', 'isUrgent'],
  ]);
  const savePost = useSavePost(post?.id);
  const deletePost = useDeletePost();
  const hasAttachment =
    useWatch({ control: form.control, name: 'linkUrl' }) !== '' || uploads.items.length > 0;

  const [isMustRead, pinnedUntil, scheduledAt] = useWatch({
    control: form.control,
    name: ['isMustRead', 'pinnedUntil', 'scheduledAt'],
  });
  const isTitleRequired = isMustRead || pinnedUntil !== null;
  // Holds an edit of a must-read post while the admin chooses whether to ask again.
  const [pendingChanges, setPendingChanges] = useState<PostChanges>();

  useEffect(() => {
    if (!isTitleRequired) {
      form.clearErrors('title');
    }
  }, [form, isTitleRequired]);

  // The message is required only while the post has nothing else.
  useEffect(() => {
    if (hasAttachment) {
      form.clearErrors('body');
    }
  }, [form, hasAttachment]);

  async function confirmStatus(audience: Audience, status: PostStatus | undefined): Promise<boolean> {
    if (status === 'archived') {
      return confirmArchiving();
    }
    if ((status ?? post?.status) === 'published') {
      return confirmAudience(audience, post?.status === 'published' ? post : undefined);
    }
    return true;
  }

  async function saveValues(values: PostFormValues, status: PostStatus | undefined) {
    if (uploads.checkComplete() && (await confirmStatus(values.audience, status))) {
      const fields = buildPostFields(values, uploads.media);
      const changes = {
        ...(post ? getChangedFields(fields) : fields),
        // Saving as a draft cancels a schedule.
        scheduledAt: status === 'published' && values.scheduledAt ? values.scheduledAt.toISOString() : null,
        shouldNotify: values.shouldNotify,
        status,
      };
      if (post && isConfirmedContentChanged(post, fields)) {
        setPendingChanges(changes);
      } else {
        savePost.submitRequest(changes, { onSuccess: leaveScreen });
      }
    }
  }

  function showPreview(values: PostFormValues) {
    if (uploads.checkComplete()) {
      navigation.navigate('PostPreview', {
        post: {
          ...buildContentFields(values, uploads.media),
          ...values.audience,
          media: uploads.media,
          author: post?.author ?? { id, name, photoFileId, photoUrl },
          publishedAt: post?.publishedAt ?? null,
          mustRead: values.isMustRead ? { isUrgent: values.isUrgent } : null,
        },
      });
    }
  }

  return {
    form,
    uploads,
    hasAttachment,
    isTitleRequired,
    isScheduled: scheduledAt !== null,
    askAgainSheet: {
      isOpen: pendingChanges !== undefined,
      onClose: () => setPendingChanges(undefined),
      onSave: (shouldAskAgain: boolean) =>
        savePost.submitRequest({ ...pendingChanges, shouldAskAgain }, { onSuccess: leaveScreen }),
    },
    /** Without `status` the post keeps its own. */
    submitForm: (status?: PostStatus) =>
      form.handleSubmit((values) => saveValues(values, status), showTimeErrors)(),
    isSavingAs: (status?: PostStatus) => savePost.isPending && savePost.variables?.status === status,
    openPreview: () => form.handleSubmit(showPreview, showTimeErrors)(),
    isDeleting: deletePost.isPending,
    async confirmAndDelete() {
      if (post && (await confirmPostDeletion())) {
        deletePost.submitRequest(post.id, { onSuccess: leaveScreen });
      }
    },
  };
}
