<resources>
    <color name="accent">#1E3A8A</color>
    <color name="background">#F8FAFC</color>
    <color name="logo_background">#F5C451</color>
</resources>
