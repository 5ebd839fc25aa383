<resources>
  <color name="splashscreen_background">#F7F4EE</color>
  <color name="iconBackground">#17392F</color>
  <color name="colorPrimary">#023c69</color>
</resources>