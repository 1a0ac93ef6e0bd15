export interface AppInfo {
  version: string;
  platform: 'ios' | 'android';
}
