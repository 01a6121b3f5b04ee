// These functions run inside the page, so each must be self-contained.

/** Skia sizes a canvas just before it first draws on it. */
export function areCanvasesSized(): boolean {
  return [...document.querySelectorAll('canvas')].every(
    ({ width, clientWidth }) => clientWidth === 0 || width === clientWidth * devicePixelRatio,
  );
}

/** False while a sheet covers or moves `control`, or while the screen ignores taps on it. */
export async function isPressable(control: Element): Promise<boolean> {
  const THREE_FRAMES_MS = 50;
  const sheet = [...document.querySelectorAll('[role="dialog"]')].at(-1);
  if (sheet) {
    if (!sheet.contains(control)) return false;
    // Playwright's own check counts real frames, but the sheet moves by the page's fake clock.
    const { top } = control.getBoundingClientRect();
    await new Promise((resolve) => setTimeout(resolve, THREE_FRAMES_MS));
    if (control.getBoundingClientRect().top !== top) return false;
  }
  return getComputedStyle(control).pointerEvents !== 'none';
}

/** Lists the controls without a role, without a name, under 44 points or wider than the screen. */
export function listControlProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  /** Seven calendar columns cannot each be 44 points wide on the smallest phones. */
  const MIN_CALENDAR_CELL_WIDTH = 36;
  const problems: string[] = [];
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [tabindex="0"]',
  );

  for (const control of controls) {
    const isHidden = !control.checkVisibility() || control.closest('[aria-hidden="true"]');
    const { width, height } = control.getBoundingClientRect();
    // A modal's focus traps have no area, and the sheet library's scrim spans the screen.
    const isScrim = control.dataset.testid === 'TouchableOpacity';
    if (isHidden || isScrim || width === 0 || height === 0) continue;

    const name = control.getAttribute('aria-label') ?? control.innerText.trim();
    const hasRole = control.matches('button, input, textarea, [role]');
    const minWidth = window.innerWidth < 390 ? MIN_CALENDAR_CELL_WIDTH : MIN_TARGET_SIZE;
    if (!hasRole) problems.push(`"${name}" has no role`);
    if (!name) problems.push(`${control.outerHTML.slice(0, 120)} has no name`);
    if (Math.round(width) < minWidth || Math.round(height) < MIN_TARGET_SIZE) {
      problems.push(`"${name}" measures ${Math.round(width)} × ${Math.round(height)}`);
    }
    if (width > window.innerWidth) problems.push(`"${name}" is wider than the screen`);
  }
  return problems;
}

/**
 * Imitates the system font scale. react-native-web drops `maxFontSizeMultiplier`, so each text's
 * limit is read from the React element that rendered it.
 */
export function scaleText(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { maxFontSizeMultiplier?: number } | null;
  }

  const texts = document.querySelectorAll<HTMLElement>(
    ':is([dir="auto"], span):not([data-scaled])',
  );
  // Children come first, so that they do not inherit a size that is already scaled.
  for (const element of [...texts].reverse()) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (fiberEntry?.[1] ?? null) as Fiber | null;
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;

    const scale = Math.min(fontScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
