export interface DocumentTitleProps {
  title: string;
}
