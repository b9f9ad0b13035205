import { SHEET_ROUTE_OPTIONS } from '../ui/Sheet.jsx';
import { CAMERA_COLORS } from './capture/camera-colors.js';
import { CameraScreen } from './capture/CameraScreen.jsx';
import { RecorderScreen } from './capture/RecorderScreen.jsx';
import { EditorScreen } from './editor/EditorScreen.jsx';
import { NoteScreen } from './editor/NoteScreen.jsx';
import { DraftItemScreen } from './item/DraftItemScreen.jsx';
import { ItemScreen } from './item/ItemScreen.jsx';
import { PublishedScreen } from './publish/PublishedScreen.jsx';
import { PublishScreen } from './publish/PublishScreen.jsx';

const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
const CAMERA_OPTIONS = { ...MODAL_OPTIONS, contentStyle: { backgroundColor: CAMERA_COLORS.background } };

export const EDITOR_ROUTES = [
    { name: 'Editor', component: EditorScreen },
    { name: 'Note', component: NoteScreen, options: MODAL_OPTIONS },
    { name: 'Camera', component: CameraScreen, options: CAMERA_OPTIONS },
    { name: 'Recorder', component: RecorderScreen, options: MODAL_OPTIONS },
    { name: 'DraftItem', component: DraftItemScreen, options: MODAL_OPTIONS },
    { name: 'Item', component: ItemScreen, options: MODAL_OPTIONS },
    { name: 'Publish', component: PublishScreen, options: SHEET_ROUTE_OPTIONS },
    { name: 'Published', component: PublishedScreen, options: { animation: 'fade' } },
];
