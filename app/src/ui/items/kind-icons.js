import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';

export const KIND_ICONS = { photo: faImage, video: faVideo, voice: faMicrophone, note: faAlignLeft };
