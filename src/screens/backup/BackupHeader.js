import {StackHeader} from '~components/Layout';

const BackupHeader = props => <StackHeader title="Backup & Restore" {...props} />;

export default BackupHeader;
