/** A phone detaches a tab that is not in front by itself. @param {{ children: import('react').ReactElement }} props */
export const TabScene = ({ children }) => children
