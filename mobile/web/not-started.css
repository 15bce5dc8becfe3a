/* The page's notice shows only if the app's files, this one among them, could not be fetched. */
#not-started {
  display: none;
}
