<resources>
    <color name="primary">#9DBDF5</color>
</resources>
