@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * The navigator takes a covered screen out of the layout. Its list would then measure every row as
 * 0 high and draw them all, so the screen keeps its size and is only made invisible.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
