/** Short names for the generated API types that the whole app uses. */
import type { components } from './schema';

export type Schemas = components['schemas'];

export type ErrorBody = Schemas['ErrorBody'];
export type User = Schemas['UserProfile'];
export type Language = User['language'];
export type Workspace = Schemas['WorkspaceView'];
export type Role = Workspace['role'];
export type MediaReference = Schemas['MediaReference'];

export type EntityType = keyof Schemas['RecordSet'];
export type RecordOf<Type extends EntityType> = Schemas['RecordSet'][Type][number];
export type Change = Schemas['PushRequest']['changes'][number];
export type ChangeOf<Type extends EntityType> = Extract<Change, { entity_type: Type }>;

export type Member = RecordOf<'member'>;
export type Logbook = RecordOf<'logbook'>;
export type Tag = RecordOf<'tag'>;
export type Entry = RecordOf<'entry'>;
export type Conflict = RecordOf<'conflict'>;
export type Media = RecordOf<'media'>;
export type Comment = RecordOf<'comment'>;
export type Signature = RecordOf<'signature'>;
export type Task = RecordOf<'task'>;

export type EntryImport = Schemas['ImportView'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportPreview = Schemas['ImportPreview'];
export type WorkspaceExport = Schemas['ExportView'];

export type EntryContent = Schemas['EntryContent'];
export type EntryEdits = Schemas['EntryEdits'];
export type EntryKind = EntryContent['details']['kind'];
export type EntryVersion = Schemas['EntryVersionView'];
export type Money = Schemas['Money'];
export type Attachment = EntryContent['attachments'][number];
export type PhotoAttachment = Schemas['PhotoAttachment'];
export type AudioAttachment = Schemas['AudioAttachment'];
export type FileAttachment = Schemas['FileAttachment'];
