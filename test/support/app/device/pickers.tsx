import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../../../src/services/device/dateTimePicker';
import type { LocalFile } from '../../../../src/services/device/files';
import type { ImageSource, PickedImage } from '../../../../src/services/device/imagePicker';

export const sampleImage: PickedImage = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  contentType: 'image/jpeg',
  byteCount: 240_000,
  width: 2048,
  height: 1536,
};

export const sampleDocument: LocalFile = {
  uri: 'file:///cache/rota.pdf',
  name: 'rota.pdf',
  contentType: 'application/pdf',
  byteCount: 82_000,
};

export function createFakeImagePicker() {
  return {
    pickImage: jest.fn<Promise<PickedImage | undefined>, [ImageSource]>(async () => sampleImage),
  };
}

export function createFakeDocumentPicker() {
  return { pickDocument: jest.fn<Promise<LocalFile | undefined>, []>(async () => sampleDocument) };
}

/** A test picks a value with fireEvent.changeText on the element labelled accessibilityLabel. */
export function FakeDateTimePicker({ accessibilityLabel, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}
