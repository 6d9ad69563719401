import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import type { Notice } from '../store/noticeStore';
import { useAnnouncement } from './useAnnouncement';
import { useApp } from './useApp';

const SHOWN_MS = 2600;
const PROBLEM_SHOWN_MS = 8000;

export function useToastHost(): Notice | null {
  const { notices } = useApp();
  const id = useId();
  const notice = useStore(notices, (state) => (state.hosts.at(-1) === id ? state.notice : null));
  useAnnouncement(notice?.title);

  useEffect(() => {
    notices.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => notices.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id, notices]);

  useEffect(() => {
    if (!notice) return;
    const isProblem = notice.kind === 'error' || notice.kind === 'warning';
    const timer = setTimeout(
      () => notices.setState({ notice: null }),
      isProblem ? PROBLEM_SHOWN_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, notices]);

  return notice;
}
