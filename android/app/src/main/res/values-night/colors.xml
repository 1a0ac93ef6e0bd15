<resources>
    <color name="accent">#F5C451</color>
    <color name="background">#040814</color>
</resources>
