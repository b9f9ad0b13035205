import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen.jsx';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen.jsx';
import { SignInScreen } from '../screens/auth/SignInScreen.jsx';
import { CAMERA_COLORS } from '../screens/capture/camera-colors.js';
import { CameraScreen } from '../screens/capture/CameraScreen.jsx';
import { RecorderScreen } from '../screens/capture/RecorderScreen.jsx';
import { EditorScreen } from '../screens/editor/EditorScreen.jsx';
import { NoteScreen } from '../screens/editor/NoteScreen.jsx';
import { DraftItemScreen } from '../screens/item/DraftItemScreen.jsx';
import { ItemScreen } from '../screens/item/ItemScreen.jsx';
import { PaywallScreen } from '../screens/paywall/PaywallScreen.jsx';
import { PublishedScreen } from '../screens/publish/PublishedScreen.jsx';
import { PublishScreen } from '../screens/publish/PublishScreen.jsx';
import { ReceiptsScreen } from '../screens/record-detail/ReceiptsScreen.jsx';
import { RecordDetailScreen } from '../screens/record-detail/RecordDetailScreen.jsx';
import { SHEET_ROUTE_OPTIONS } from '../ui/Sheet.jsx';
import { TabNavigator } from './TabNavigator.jsx';

const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
const CAMERA_OPTIONS = { ...MODAL_OPTIONS, contentStyle: { backgroundColor: CAMERA_COLORS.background } };

export const SIGNED_OUT_ROUTES = [
    { name: 'SignIn', component: SignInScreen, options: { animationTypeForReplace: 'pop' } },
    { name: 'CreateAccount', component: CreateAccountScreen },
    { name: 'ResetPassword', component: ResetPasswordScreen },
];

export const SIGNED_IN_ROUTES = [
    { name: 'Tabs', component: TabNavigator },
    { name: 'RecordDetail', component: RecordDetailScreen },
    { name: 'Receipts', component: ReceiptsScreen },
    { name: 'Paywall', component: PaywallScreen, options: { presentation: 'fullScreenModal' } },
    { name: 'Editor', component: EditorScreen },
    { name: 'Note', component: NoteScreen, options: MODAL_OPTIONS },
    { name: 'Camera', component: CameraScreen, options: CAMERA_OPTIONS },
    { name: 'Recorder', component: RecorderScreen, options: MODAL_OPTIONS },
    { name: 'DraftItem', component: DraftItemScreen, options: MODAL_OPTIONS },
    { name: 'Item', component: ItemScreen, options: MODAL_OPTIONS },
    { name: 'Publish', component: PublishScreen, options: SHEET_ROUTE_OPTIONS },
    { name: 'Published', component: PublishedScreen, options: { animation: 'fade' } },
];
