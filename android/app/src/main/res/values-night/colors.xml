<resources>
  <color name="splashscreen_background">#121412</color>
</resources>