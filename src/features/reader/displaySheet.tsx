import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SheetHeader } from '@/components/SheetHeader';
import { openSheet } from '@/components/sheetStore';
import { SettingSwitch, SizeControl } from '@/features/preferences/controls';
import { isTafseerSection } from '@/quran/sections';
import type { TextSection } from '@/quran/types';

import type { ReaderStore } from './readerStore';
import { SectionPicker } from './SectionPicker';

const TITLE = 'Display';

export function openDisplaySheet(store: ReaderStore): void {
  openSheet({ label: TITLE, content: <DisplayOptions store={store} /> });
}

function DisplayOptions({ store }: { store: ReaderStore }): ReactElement {
  const section = useStore(store, (state) => state.target.section);

  function switchSection(nextSection: TextSection): void {
    const { position, jumpToLocation } = store.getState();
    if (nextSection === section) return;
    jumpToLocation({ ...position, section: nextSection, paragraphIndex: null });
  }

  return (
    <>
      <SheetHeader title={TITLE} />
      <SectionPicker section={section} onChange={switchSection} />
      <SizeControl setting="arabicSize" />
      <SizeControl setting="textSize" />
      {!isTafseerSection(section) && <SettingSwitch setting="showTransliteration" />}
      {section === 'ur' && <SettingSwitch setting="showRomanUrdu" />}
    </>
  );
}
