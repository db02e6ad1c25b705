import type { Language } from '../lib/text/languages';
import de from './locales/de.json';
import en from './locales/en.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import zhHans from './locales/zh-Hans.json';

export const catalogues = { en, de, tr, ru, 'zh-Hans': zhHans } satisfies Record<Language, object>;

/** The dotted paths of a catalogue's messages. An object with an `other` form is one plural message. */
type MessagePath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { other: string } ? Key : `${Key}.${MessagePath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = MessagePath<typeof catalogues.en>;
